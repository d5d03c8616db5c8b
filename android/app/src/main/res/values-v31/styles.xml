<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@mipmap/ic_launcher_mark</item>
        <item name="android:windowSplashScreenBackground">@color/accent</item>
    </style>
</resources>
