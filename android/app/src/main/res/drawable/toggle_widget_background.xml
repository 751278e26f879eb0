<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#40FFFFFF">
    <item>
        <shape>
            <solid android:color="@color/ic_launcher_background" />
            <corners android:radius="18dp" />
        </shape>
    </item>
</ripple>
