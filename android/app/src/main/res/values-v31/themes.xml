<resources>
    <style name="Theme.Porchlight" parent="Base.Theme.Porchlight">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
