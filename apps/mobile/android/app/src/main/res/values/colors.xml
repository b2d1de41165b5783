<resources>
    <color name="page">#ffffff</color>
    <color name="accent">#00756f</color>
</resources>
