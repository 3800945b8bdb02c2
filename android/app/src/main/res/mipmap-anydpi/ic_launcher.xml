<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/mark.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp" android:height="72dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#2563EB" android:pathData="M0 36a36 36 0 1 0 72 0a36 36 0 1 0-72 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M19 16h9a2 2 0 0 1 2 2v13.5H17V18a2 2 0 0 1 2-2zM17 39.5h13V47l-5.6 11.2a1 1 0 0 1-1.8 0L17 47z" />
        <path android:fillColor="#FBBF24" android:pathData="M17 33.5h41a2 2 0 0 1 0 4H17zM39 18h14a1 1 0 0 1 0.86 1.5l-7 11.5a1 1 0 0 1-1.72 0l-7-11.5A1 1 0 0 1 39 18z" />
    </group>
</vector>
