<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:pivotX="32" android:pivotY="32" android:scaleX="0.5" android:scaleY="0.5">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M33.5 4C34.5 17 50 24.5 50 41.5C50 51.9 42 60 32 60C22 60 14 51.9 14 41.5C14 26.5 28 20 33.5 4ZM32.5 30C33.5 36 40.5 39.5 40.5 46.5C40.5 51.3 36.7 55 32 55C27.3 55 23.5 51.3 23.5 46.5C23.5 40 30 37 32.5 30Z" />
    </group>
</vector>
