<resources>
    <string name="toggle_label">إظهار Peekmark أو إخفاؤه</string>
    <string name="toggle_widget_description">صفحاتك على بُعد نقرة واحدة</string>
</resources>
