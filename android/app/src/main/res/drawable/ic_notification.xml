<!-- src/platform refers to this icon by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateX="-4" android:translateY="-4">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5,14.5a1.5,1.5 0,0 1,3 0v3a1.5,1.5 0,0 1,-3 0zM9.5,8.5a1.5,1.5 0,0 1,3 0v15a1.5,1.5 0,0 1,-3 0zM14,12a1.5,1.5 0,0 1,3 0v8a1.5,1.5 0,0 1,-3 0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19,16a4,4 0,0 1,8 0a4,4 0,0 1,-8 0z" />
    </group>
</vector>
