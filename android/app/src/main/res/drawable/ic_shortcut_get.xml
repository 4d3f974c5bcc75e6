<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand_base" android:pathData="M24,2A22,22 0,1 1,24 46A22,22 0,1 1,24 2Z" />
    <path android:pathData="M21,14L19,34M29,14L27,34M15,20H34M14,28H33" android:strokeColor="#FFFFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="3" />
</vector>
