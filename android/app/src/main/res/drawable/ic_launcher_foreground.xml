<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.46" android:scaleY="0.46" android:translateX="31" android:translateY="31">
        <path android:pathData="M50,7A43,43 0,1 1,50 93A43,43 0,1 1,50 7" android:strokeColor="#38FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="13" />
        <path android:pathData="M50,7A43,43 0,1 1,7 50" android:strokeColor="#FFFFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="13" />
        <path android:pathData="M50,33V67M33,50H67" android:strokeColor="#FFFFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="6.5" />
    </group>
</vector>
