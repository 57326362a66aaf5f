<resources>
    <string name="app_name">Flight Sim</string>
</resources>
