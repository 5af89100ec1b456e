<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/flame" />
    <monochrome android:drawable="@drawable/flame_monochrome" />
</adaptive-icon>
