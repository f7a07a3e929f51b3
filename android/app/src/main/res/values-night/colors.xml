<resources>
    <color name="background">#0B101A</color>
    <color name="accent">#9FB6FF</color>
</resources>
