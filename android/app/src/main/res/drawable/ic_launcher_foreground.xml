<!-- The drawing behind every icon of the app. Its details are holes, so it also serves in one colour. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-10" android:scaleX="0.92" android:scaleY="0.92">
        <path
            android:fillColor="@color/gold"
            android:fillType="evenOdd"
            android:pathData="M33.5,37h41a5.5,5.5 0 0 1 5.5,5.5v23a5.5,5.5 0 0 1 -5.5,5.5h-41a5.5,5.5 0 0 1 -5.5,-5.5v-23a5.5,5.5 0 0 1 5.5,-5.5zM39,43.5h10a4,4 0 0 1 4,4v15.8a1.2,1.2 0 0 1 -1.2,1.2h-1.4a1.2,1.2 0 0 1 -1.2,-1.2v-1.3h-10.4v1.3a1.2,1.2 0 0 1 -1.2,1.2h-1.4a1.2,1.2 0 0 1 -1.2,-1.2v-15.8a4,4 0 0 1 4,-4zM38.6,47h10.8a1.2,1.2 0 0 1 1.2,1.2v4.6a1.2,1.2 0 0 1 -1.2,1.2h-10.8a1.2,1.2 0 0 1 -1.2,-1.2v-4.6a1.2,1.2 0 0 1 1.2,-1.2zM37.7,58a1.5,1.5 0 1 0 3,0a1.5,1.5 0 1 0 -3,0zM47.3,58a1.5,1.5 0 1 0 3,0a1.5,1.5 0 1 0 -3,0zM60.71,49.54A7.25,7.25 0 0 1 60.71,58.46A1.25,1.25 0 0 1 58.74,56.92A4.75,4.75 0 0 0 58.74,51.08A1.25,1.25 0 0 1 60.71,49.54zM65.15,46.62A12.55,12.55 0 0 1 65.15,61.38A1.25,1.25 0 0 1 63.13,59.91A10.05,10.05 0 0 0 63.13,48.09A1.25,1.25 0 0 1 65.15,46.62zM69.62,43.76A17.85,17.85 0 0 1 69.62,64.24A1.25,1.25 0 0 1 67.57,62.80A15.35,15.35 0 0 0 67.57,45.20A1.25,1.25 0 0 1 69.62,43.76z" />
    </group>
</vector>
