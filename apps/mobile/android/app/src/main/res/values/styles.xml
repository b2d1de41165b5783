<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Inputs draw their own underline, and the default one can crash React Native's text input. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
