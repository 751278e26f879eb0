<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <!-- Crops the margin of the 96-unit logo, for the status bar and the widget. -->
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30,24 a6,6 0 0 1 6,-6 h24 a6,6 0 0 1 6,6 v54 L48,66 L30,78 Z M38,41 a10,10 0 1 0 20,0 a10,10 0 1 0 -20,0 Z M48,38 a3.5,3.5 0 1 0 7,0 a3.5,3.5 0 1 0 -7,0 Z" />
    </group>
</vector>
