<!-- The 32-unit logo is 96 dp wide, inside the 192 dp circle that the system shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="32" android:translateY="32">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="M8,0h16a8,8 0,0 1,8 8v16a8,8 0,0 1,-8 8h-16a8,8 0,0 1,-8 -8v-16a8,8 0,0 1,8 -8z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5,14.5a1.5,1.5 0,0 1,3 0v3a1.5,1.5 0,0 1,-3 0zM9.5,8.5a1.5,1.5 0,0 1,3 0v15a1.5,1.5 0,0 1,-3 0zM14,12a1.5,1.5 0,0 1,3 0v8a1.5,1.5 0,0 1,-3 0z" />
        <path
            android:fillColor="#FF8A75"
            android:pathData="M19,16a4,4 0,0 1,8 0a4,4 0,0 1,-8 0z" />
    </group>
</vector>
