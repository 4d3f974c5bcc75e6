<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_radius">24dp</dimen>
</resources>
