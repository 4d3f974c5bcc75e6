<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand_base" android:pathData="M24,2A22,22 0,1 1,24 46A22,22 0,1 1,24 2Z" />
    <path android:pathData="M15.5,20A9.5,9.5 0,1 1,15.5 28.5M15,13.5V20H21.5" android:strokeColor="#FFFFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="3" />
</vector>
