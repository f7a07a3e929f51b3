<resources>

    <!-- From Android 12 the system draws the splash, with the launcher icon. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>

</resources>
