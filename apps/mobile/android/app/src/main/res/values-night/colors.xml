<resources>
    <color name="page">#2b2b2b</color>
    <color name="accent">#00b8b0</color>
</resources>
