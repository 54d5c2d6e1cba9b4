<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/screen_background" />
    <item
        android:width="160dp"
        android:height="160dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
