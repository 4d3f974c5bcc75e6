<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Countalong</string>

    <string name="widget_name">Counter</string>
    <string name="widget_description">A count, countdown or streak at a glance</string>
    <string name="widget_increment">Add to %1$s</string>
    <string name="widget_preview_name">Guests in</string>
    <string name="widget_preview_value">148</string>
    <string name="choose_counter">Choose a counter</string>
    <string name="open_app">Open Countalong</string>

    <string name="shortcut_change">Change counter by N</string>
    <string name="shortcut_change_short">Change</string>
    <string name="shortcut_get">Get counter value</string>
    <string name="shortcut_get_short">Get value</string>
    <string name="shortcut_reset">Reset counter</string>
    <string name="shortcut_reset_short">Reset</string>
    <string name="amount">Amount</string>
    <string name="change">Change</string>
    <string name="reset">Reset</string>
    <string name="pin">Add to Home screen</string>
    <string name="pinned_change">%1$+d %2$s</string>
    <string name="pinned_reset">Reset %1$s</string>
    <string name="confirm_reset">Reset %1$s for everyone?</string>
    <string name="change_queued">Saved. It will be sent when Countalong can connect.</string>
    <string name="value_count">%1$s: %2$s</string>
    <string name="value_days_since">%1$s: day %2$s</string>
    <string name="value_days_left">Days until %1$s: %2$s</string>

    <string name="error_not_set_up">Open Countalong to get started.</string>
    <string name="error_pro_required">Widgets and shortcuts come with Countalong Pro.</string>
    <string name="error_no_counters">None of your counters fits this yet. Create one in Countalong.</string>
    <string name="error_counter_removed">Counter removed</string>
    <string name="error_view_only">You can view this counter, but not change it.</string>
    <string name="error_not_saved">Change not saved</string>
    <string name="error_offline">Can\'t reach Countalong. Check your connection.</string>
    <string name="error_invalid_amount">Enter a whole number other than 0, of up to 12 digits</string>
    <string name="error_cannot_pin">This home screen can\'t hold shortcuts.</string>
</resources>
