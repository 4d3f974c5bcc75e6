<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn over widget_base. A colour filter on each of the two gives any palette's gradient. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_radius" />
    <gradient android:angle="315" android:endColor="@color/brand_dark" android:startColor="#00003470" />
</shape>
