<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_change"
        android:shortcutId="change"
        android:shortcutLongLabel="@string/shortcut_change"
        android:shortcutShortLabel="@string/shortcut_change_short">
        <intent
            android:action="com.countalong.app.shortcut.CHANGE"
            android:targetClass="com.countalong.app.shortcut.ShortcutActivity"
            android:targetPackage="com.countalong.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_get"
        android:shortcutId="get"
        android:shortcutLongLabel="@string/shortcut_get"
        android:shortcutShortLabel="@string/shortcut_get_short">
        <intent
            android:action="com.countalong.app.shortcut.GET"
            android:targetClass="com.countalong.app.shortcut.ShortcutActivity"
            android:targetPackage="com.countalong.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_reset"
        android:shortcutId="reset"
        android:shortcutLongLabel="@string/shortcut_reset"
        android:shortcutShortLabel="@string/shortcut_reset_short">
        <intent
            android:action="com.countalong.app.shortcut.RESET"
            android:targetClass="com.countalong.app.shortcut.ShortcutActivity"
            android:targetPackage="com.countalong.app" />
    </shortcut>
</shortcuts>
