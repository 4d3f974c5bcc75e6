<resources>
    <string name="app_name">Countalong</string>
</resources>
