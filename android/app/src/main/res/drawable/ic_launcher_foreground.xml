<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="48" android:translateY="49">
        <path
            android:pathData="M7,55 V32 a25,25 0 0 1 50,0 v23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#F5B942"
            android:fillType="evenOdd"
            android:pathData="M17,55 V33 a15,15 0 0 1 30,0 v22 a3,3 0 0 1 -3,3 H20 a3,3 0 0 1 -3,-3 z M37.6,42 a2.4,2.4 0 1 0 4.8,0 a2.4,2.4 0 1 0 -4.8,0 z" />
    </group>
</vector>
