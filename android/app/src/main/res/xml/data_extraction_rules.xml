<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="recordings" />
    </cloud-backup>
    <!-- With no rule, a direct phone-to-phone transfer copies everything, recordings included. -->
    <device-transfer />
</data-extraction-rules>
