<!-- These match src/theme/colors.ts and src/assets/logo.svg. -->
<resources>
    <color name="background">#F2F4F7</color>
    <color name="accent">#1646E8</color>
    <color name="ic_launcher_background">#1646E8</color>
</resources>
