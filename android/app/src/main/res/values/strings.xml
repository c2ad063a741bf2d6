<resources>
    <string name="app_name" translatable="false">Lendcrate</string>
</resources>
