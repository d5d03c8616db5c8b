<resources>
    <color name="accent">#C8482B</color>
</resources>
