<resources>
    <string name="app_name">Transit Card Balance</string>
    <string name="app_short_name">Transit Card</string>
</resources>
