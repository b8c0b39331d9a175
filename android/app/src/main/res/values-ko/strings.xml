<resources>
    <string name="app_name">교통카드 잔액</string>
</resources>
