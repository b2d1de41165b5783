<resources>
    <string name="app_name">Emploi du temps</string>
</resources>
