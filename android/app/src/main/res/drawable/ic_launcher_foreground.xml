<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Maps the 96-unit logo onto the visible 72 dp. The eye is a cutout, so the path is the monochrome icon too. -->
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30,24 a6,6 0 0 1 6,-6 h24 a6,6 0 0 1 6,6 v54 L48,66 L30,78 Z M38,41 a10,10 0 1 0 20,0 a10,10 0 1 0 -20,0 Z M48,38 a3.5,3.5 0 1 0 7,0 a3.5,3.5 0 1 0 -7,0 Z" />
    </group>
</vector>
