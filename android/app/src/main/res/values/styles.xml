<resources>
    <color name="ground">#171513</color>
    <color name="amber">#f5a83c</color>

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/amber</item>
    </style>
</resources>
