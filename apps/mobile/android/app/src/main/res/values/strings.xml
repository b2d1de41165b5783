<resources>
    <string name="app_name">School Timetable</string>
</resources>
