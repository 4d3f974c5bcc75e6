<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F3F5F9</color>
    <color name="primary">#003470</color>
    <color name="brand_base">#1D4ED8</color>
    <color name="brand_dark">#003470</color>
</resources>
