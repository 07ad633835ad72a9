<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path android:fillColor="#857E70" android:pathData="M30 12h12q3 0 3 3v11q0 3 -3 3h-12q-3 0 -3 -3v-11q0 -3 3 -3z" />
        <path android:fillColor="#E8B54A" android:pathData="M12 31h48v2.5h-48zM27 35.5h18v15.5l-9 9l-9 -9z" />
    </group>
</vector>
