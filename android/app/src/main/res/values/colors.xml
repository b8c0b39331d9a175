<resources>
    <color name="navy">#1A1A2E</color>
    <color name="gold">#D4B06A</color>
</resources>
