<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0A0F1A</color>
    <color name="primary">#93C5FD</color>
</resources>
