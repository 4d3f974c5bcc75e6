<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="110"
    android:viewportHeight="110">
    <group android:translateX="5" android:translateY="5">
        <path android:pathData="M50,7A43,43 0,1 1,50 93A43,43 0,1 1,50 7" android:strokeColor="#38FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="13" />
        <path android:pathData="M50,7A43,43 0,1 1,7 50" android:strokeColor="#FFFFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="13" />
        <path android:pathData="M50,33V67M33,50H67" android:strokeColor="#FFFFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="10" />
    </group>
</vector>
