<resources>
    <!-- The same values as in app/styles/theme.ts. -->
    <color name="primary">#C2410C</color>
    <color name="surface">#FFFFFF</color>
</resources>
