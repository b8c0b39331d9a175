<resources>
    <string name="app_name">Transit Card Balance</string>
</resources>
