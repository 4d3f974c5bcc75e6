<?xml version="1.0" encoding="utf-8"?>
<!-- Metro and the Firebase emulators serve plain HTTP, at an address that depends on the network. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
