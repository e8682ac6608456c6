import django.db.models.deletion
import django.utils.timezone
import druzy.core.validators
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('guide', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Vendor',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('name', models.CharField(max_length=80)),
                ('kind', models.CharField(choices=[('shop', 'Shop'), ('mine', 'Mine'), ('creator', 'Creator')])),
                ('summary', models.CharField(blank=True, max_length=60)),
                ('description', models.TextField(max_length=1000)),
                ('website_url', models.URLField(max_length=500, validators=[druzy.core.validators.validate_http_url])),
                ('crystals', models.ManyToManyField(blank=True, related_name='vendors', to='guide.crystal')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='VendorClaim',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('practice', models.CharField(choices=[('ethical_sourcing', 'Ethical Sourcing'), ('sustainability', 'Sustainability'), ('transparency', 'Transparency')])),
                ('statement', models.TextField(help_text="The seller's claim, in our words.", max_length=500)),
                ('source_url', models.URLField(max_length=500, validators=[druzy.core.validators.validate_http_url])),
                ('verification', models.CharField(choices=[('self_declared', 'Self Declared'), ('independently_checked', 'Independently Checked')])),
                ('reviewed_on', models.DateField()),
                ('vendor', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='claims', to='vendors.vendor')),
            ],
            options={
                'ordering': ['practice'],
                'constraints': [models.UniqueConstraint(fields=('vendor', 'practice'), name='vendor_claim_is_unique'), models.CheckConstraint(condition=models.Q(models.Q(('statement', ''), _negated=True), models.Q(('source_url', ''), _negated=True)), name='vendor_claim_has_evidence')],
            },
        ),
    ]
