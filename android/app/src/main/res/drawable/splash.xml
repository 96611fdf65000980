<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/screen_background" />
    <item android:width="120dp" android:height="120dp" android:gravity="center">
        <shape>
            <solid android:color="@color/brand_navy" />
            <corners android:radius="28dp" />
        </shape>
    </item>
    <item android:width="200dp" android:height="200dp" android:drawable="@drawable/ic_launcher_foreground" android:gravity="center" />
</layer-list>
