<resources>
    <string name="app_name">교통카드 잔액</string>
    <string name="app_short_name">교통카드 잔액</string>
</resources>
