<resources>
    <color name="background">#FCFCFC</color>
    <color name="primary">#0761E0</color>
</resources>
