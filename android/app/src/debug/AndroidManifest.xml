<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- A debug build loads its JavaScript from Metro. A release has no network. -->
    <uses-permission android:name="android.permission.INTERNET" />

    <application android:usesCleartextTraffic="true" />
</manifest>
