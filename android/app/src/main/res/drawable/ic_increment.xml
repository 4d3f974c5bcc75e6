<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="20"
    android:viewportHeight="20">
    <path android:pathData="M10,2V18M2,10H18" android:strokeColor="@color/brand_dark" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2.5" />
</vector>
