<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#1D1B17" />
</shape>
