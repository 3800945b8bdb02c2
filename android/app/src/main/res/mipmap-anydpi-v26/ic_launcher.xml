<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon uses only the outline, and the mark's parts do not touch. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
