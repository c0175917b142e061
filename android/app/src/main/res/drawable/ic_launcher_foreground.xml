<!-- The 32-unit logo spans the 72 dp that a launcher mask can show. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5,14.5a1.5,1.5 0,0 1,3 0v3a1.5,1.5 0,0 1,-3 0zM9.5,8.5a1.5,1.5 0,0 1,3 0v15a1.5,1.5 0,0 1,-3 0zM14,12a1.5,1.5 0,0 1,3 0v8a1.5,1.5 0,0 1,-3 0z" />
        <path
            android:fillColor="#FF8A75"
            android:pathData="M19,16a4,4 0,0 1,8 0a4,4 0,0 1,-8 0z" />
    </group>
</vector>
