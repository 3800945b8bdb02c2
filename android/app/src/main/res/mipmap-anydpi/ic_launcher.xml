<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/mark.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp" android:height="72dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#2563EB" android:pathData="M0 36a36 36 0 1 0 72 0a36 36 0 1 0-72 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M31 11h10a2 2 0 0 1 2 2v11H29V13a2 2 0 0 1 2-2zM29 34h14v15l-6.1 12.2a1 1 0 0 1-1.8 0L29 49z" />
        <path android:fillColor="#FBBF24" android:pathData="M13.5 26.5h45a2.5 2.5 0 0 1 0 5h-45a2.5 2.5 0 0 1 0-5z" />
    </group>
</vector>
