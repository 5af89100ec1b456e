<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:pivotX="32" android:pivotY="32" android:scaleX="0.5" android:scaleY="0.5">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M36 3C35 16 51 23 51 41C51 52.5 42.5 61 32 61C21.5 61 13 52.5 13 42C13 35 15 29.5 18.5 24.5C19.5 28 21 30 23.5 31C21.5 19 27 8.5 36 3ZM33.5 32C33.5 38.5 40.5 41 40.5 47.5C40.5 52.3 36.7 56 32 56C27.3 56 23.5 52.3 23.5 47.5C23.5 41.5 27.5 36 33.5 32Z" />
    </group>
</vector>
