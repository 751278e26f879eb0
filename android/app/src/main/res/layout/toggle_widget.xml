<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <ImageButton
        android:id="@+id/toggle_button"
        android:layout_width="56dp"
        android:layout_height="56dp"
        android:layout_gravity="center"
        android:background="@drawable/toggle_widget_background"
        android:contentDescription="@string/toggle_label"
        android:padding="10dp"
        android:scaleType="fitCenter"
        android:src="@drawable/ic_logo" />
</FrameLayout>
