<resources>
    <string name="app_name">Lendcrate</string>
</resources>
