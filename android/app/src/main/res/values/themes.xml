<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Base.Theme.Porchlight" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/action</item>
        <item name="android:colorBackground">@color/page</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <!-- Fields draw their own outline and padding. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Porchlight" parent="Base.Theme.Porchlight" />
</resources>
