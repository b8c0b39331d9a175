<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/navy" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
    <group android:translateX="12" android:translateY="12">
        <path
            android:fillColor="@color/gold"
            android:fillType="evenOdd"
            android:pathData="M5,4h12a1,1 0 0 1 0,2h-12a1,1 0 0 0 0,2h14a2,2 0 0 1 2,2v8a2,2 0 0 1 -2,2h-14a2,2 0 0 1 -2,-2v-12a2,2 0 0 1 2,-2zM15,14a1.5,1.5 0 1 0 3,0a1.5,1.5 0 1 0 -3,0z" />
    </group>
</vector>
